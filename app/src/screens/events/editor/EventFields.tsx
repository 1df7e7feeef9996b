import Megaphone from 'lucide-react-native/icons/megaphone';
import { type Control, useController } from 'react-hook-form';

import type { EventResponse } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { CityField } from '../../../components/cities/CityField';
import { Switch } from '../../../components/controls/Switch';
import { TagListField } from '../../../components/forms/TagListField';
import { TextField } from '../../../components/forms/TextField';
import { PhotoField } from '../../../components/photos/PhotoField';
import { CardList } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { ScheduleFields } from './ScheduleFields';
import type { EventValues } from './useEventForm';

const LIMITS = API_LIMITS.EventCreateRequest;

interface EventFieldsProps {
  control: Control<EventValues>;
  savedEvent?: EventResponse;
}

export function EventFields({ control, savedEvent }: EventFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('events.editor.title')}
        placeholder={t('events.editor.titlePlaceholder')}
        limits={LIMITS.title}
      />
      <ScheduleFields control={control} savedEvent={savedEvent} />
      <CityField control={control} name="city" />
      <TextField
        control={control}
        name="venue"
        label={t('events.editor.venue')}
        hint={t('common.form.optional')}
        placeholder={t('events.editor.venuePlaceholder')}
        limits={LIMITS.venue}
      />
      <TextField
        control={control}
        name="description"
        label={t('events.editor.description')}
        placeholder={t('events.editor.descriptionPlaceholder')}
        limits={LIMITS.description}
        multiline
      />
      <OpportunityFields control={control} />
      <PhotoField control={control} name="coverUrl" label={t('events.editor.cover')} maxCount={1} />
    </>
  );
}

function OpportunityFields({ control }: { control: Control<EventValues> }) {
  const { t } = useTranslation();
  const { value: isOpportunity, onChange } = useController({
    control,
    name: 'isOpportunity',
  }).field;
  const label = t('events.lookingForPeople');

  return (
    <>
      <CardList>
        <ListRow
          icon={Megaphone}
          title={label}
          subtitle={t('events.editor.opportunityHint')}
          action={<Switch label={label} value={isOpportunity} onChange={onChange} />}
        />
      </CardList>
      {isOpportunity && (
        <TagListField
          control={control}
          name="rolesWanted"
          label={t('events.editor.roles')}
          placeholder={t('events.editor.rolesPlaceholder')}
          limits={LIMITS.rolesWanted}
        />
      )}
    </>
  );
}
