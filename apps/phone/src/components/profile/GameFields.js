import { useWatch } from 'react-hook-form';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { NO_HANDICAP_COUNTS_AS, VIBE_COUNT } from '@teeward/rules/golfers/limits';
import { VIBES } from '@teeward/rules/golfers/vibes';
import { Toggle } from '../../design-system';
import ChoiceField from '../form/ChoiceField';
import HandicapField from '../form/HandicapField';

export default function GameFields({ form }) {
  const hasNoHandicap = useWatch({ control: form.control, name: 'handicap' }) === null;
  const setHasNoHandicap = (value) => (
    form.setValue('handicap', value ? null : '', { shouldDirty: true, shouldValidate: value })
  );

  return (
    <>
      <HandicapField form={form} name="handicap" label="Handicap" hint="Like 14.2, or +2.4 if you're better than scratch." />
      <Toggle
        label="No handicap yet"
        hint={`Matches and event limits count you as ${NO_HANDICAP_COUNTS_AS}.`}
        value={hasNoHandicap}
        onChange={setHasNoHandicap}
      />
      <ChoiceField form={form} name="level" label="Level" options={LEVELS} />
      <ChoiceField
        form={form}
        name="vibeTags"
        label="Vibes"
        hint={`Pick ${VIBE_COUNT.min} to ${VIBE_COUNT.max} that describe your ideal round.`}
        options={VIBES}
        multiple
      />
    </>
  );
}
