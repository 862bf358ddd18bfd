import { useWatch } from 'react-hook-form';
import { GENDER_LIMITS, VISIBILITIES } from '@teeward/rules/events/labels';
import { NO_HANDICAP_COUNTS_AS } from '@teeward/rules/golfers/limits';
import { Notice, Row } from '../../design-system';
import useMe from '../../hooks/useMe';
import ChoiceField from '../form/ChoiceField';
import Field from '../form/Field';
import HandicapField from '../form/HandicapField';
import ToggleField from '../form/ToggleField';

const VISIBILITY_HINTS = {
  public: 'Golfers nearby can find it and join.',
  private: "Only invited golfers see it. You approve anyone you didn't invite yourself.",
};

/** `event` is the event being edited, or undefined for a new one. */
export default function EligibilityFields({ form, event }) {
  const [visibility, sameGenderOnly] = useWatch({ control: form.control, name: ['visibility', 'sameGenderOnly'] });
  const genderLabel = GENDER_LIMITS[useMe().gender];
  return (
    <>
      <ChoiceField form={form} name="visibility" label="Visibility" options={VISIBILITIES} hint={VISIBILITY_HINTS[visibility]} />
      <Field hint={`Type +2 for better than scratch. No handicap yet counts as ${NO_HANDICAP_COUNTS_AS}.`}>
        <Row align="flex-start">
          <HandicapField grow form={form} name="handicapMin" label="Lowest handicap" placeholder="Any" />
          <HandicapField grow form={form} name="handicapMax" label="Highest handicap" placeholder="Any" />
        </Row>
      </Field>
      {!event && (genderLabel || sameGenderOnly) ? (
        <ToggleField form={form} name="sameGenderOnly" label={genderLabel ?? 'My gender only'} hint="Nobody else will see it. This can't be changed later." />
      ) : null}
      {event?.genderLimit ? <Notice tone="neutral" icon="lock-closed">{`${GENDER_LIMITS[event.genderLimit]}. This can't be changed.`}</Notice> : null}
    </>
  );
}
