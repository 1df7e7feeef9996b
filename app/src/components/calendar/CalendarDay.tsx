import { View } from 'react-native';

import type { CalendarDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { opacity, radius, size } from '../../theme/tokens';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { type DateRange, includesDate, isRowEnd, isRowStart } from './dateRange';

// Seven columns leave no room for larger text.
const MAX_DAY_FONT_SCALE = 1.2;

export interface DayNote {
  /** A few characters under the day's number. */
  caption?: string;
  /** Read by screen readers after the date. */
  description: string;
  /** Strikes the day through. */
  isUnavailable?: boolean;
}

interface CalendarDayProps {
  date: CalendarDate;
  range: DateRange | null;
  note: DayNote | undefined;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, range, note, isDisabled, onPress }: CalendarDayProps) {
  const { formatDate } = useTranslation();
  const styles = useStyles();
  const isSelected = range !== null && includesDate(range, date);
  const isStart = date === range?.startDate;
  const isEnd = date === range?.endDate;
  const isEndpoint = isStart || isEnd;
  const isMuted = isDisabled || note?.isUnavailable;
  const numberColor = isMuted ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={note ? `${formatDate(date)}, ${note.description}` : formatDate(date)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && styles.selected,
        isSelected && (isStart || isRowStart(date)) && styles.start,
        isSelected && (isEnd || isRowEnd(date)) && styles.end,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, isEndpoint && styles.endpoint]}>
        <Text
          variant={isMuted ? 'small' : 'smallStrong'}
          color={isEndpoint ? 'textInverse' : numberColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={note?.isUnavailable && styles.unavailable}
        >
          {Number(date.slice(-2))}
        </Text>
        {note?.caption !== undefined && (
          <Text
            variant="micro"
            color={isEndpoint ? 'textInverse' : 'accentText'}
            align="center"
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {note.caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flexGrow: 1, alignSelf: 'stretch' },
  selected: { backgroundColor: colors.accentSurface },
  start: { borderTopLeftRadius: radius.field, borderBottomLeftRadius: radius.field },
  end: { borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field },
  disabled: { opacity: opacity.disabled },
  content: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endpoint: { borderRadius: radius.field, backgroundColor: colors.text },
  unavailable: { textDecorationLine: 'line-through' },
}));
