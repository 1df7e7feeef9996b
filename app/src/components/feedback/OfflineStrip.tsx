import { useFocusEffect } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLocalDate } from '../../i18n/calendarDates';
import { useTranslation } from '../../i18n/useTranslation';
import { useIsOnline } from '../../store/hooks';
import { createStyles } from '../../theme/createStyles';
import { size, spacing } from '../../theme/tokens';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const SetFetchTimeContext = createContext<Dispatch<SetStateAction<number | undefined>>>(() => {});

/** Shows the Offline strip above `children`, where it takes over their top safe area inset. */
export function OfflineStripProvider({ children }: PropsWithChildren) {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [fetchedAt, setFetchedAt] = useState<number>();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <SetFetchTimeContext value={setFetchedAt}>
      {!isOnline && <OfflineStrip fetchedAt={fetchedAt} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </SetFetchTimeContext>
  );
}

/** Makes the Offline strip show `fetchedAt`, the age of the data, while the screen is focused. */
export function useReportFetchTime(fetchedAt: number | undefined): void {
  const setFetchedAt = use(SetFetchTimeContext);
  useFocusEffect(
    useCallback(() => {
      if (fetchedAt === undefined) return undefined;
      setFetchedAt(fetchedAt);
      return () => setFetchedAt((current) => (current === fetchedAt ? undefined : current));
    }, [fetchedAt, setFetchedAt]),
  );
}

function OfflineStrip({ fetchedAt }: { fetchedAt: number | undefined }) {
  const { t, formatDate, formatTime } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => AccessibilityInfo.announceForAccessibility(t('common.offline.title')), [t]);

  return (
    <View style={[styles.strip, { paddingTop: insets.top }]}>
      <Row gap="sm" justify="center" style={styles.content}>
        <Icon icon={WifiOff} size={size.iconSmall} color="textSecondary" />
        <Row wrap style={styles.labels}>
          <Text variant="smallStrong" color="textSecondary">
            {t('common.offline.strip')}
          </Text>
          {fetchedAt !== undefined && (
            <Text variant="small" color="textSecondary">
              {getLocalDate(fetchedAt) === getLocalDate()
                ? t('common.offline.savedAt', { time: formatTime(fetchedAt) })
                : t('common.offline.savedOn', { date: formatDate(fetchedAt) })}
            </Text>
          )}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { backgroundColor: colors.surfaceMuted },
  content: { padding: spacing.sm },
  labels: { flexShrink: 1, columnGap: spacing.xs },
}));
