import { useWatch } from 'react-hook-form';
import { formatOptionalHandicap } from '@teeward/rules/golfers/handicap';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { NO_HANDICAP_COUNTS_AS } from '@teeward/rules/golfers/limits';
import { candidateFiltersFormSchema } from '@teeward/rules/match/schemas';
import { Button, Row, Sheet } from '../../design-system';
import useMe from '../../hooks/useMe';
import useProfileMutation from '../../hooks/useProfileMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { EVENTS_KEY } from '../../services/eventsService';
import { CANDIDATES_KEY } from '../../services/matchService';
import { updateProfile } from '../../services/profileService';
import ChoiceField from '../form/ChoiceField';
import Field from '../form/Field';
import HandicapField from '../form/HandicapField';
import RadiusField from '../form/RadiusField';

const GENDER_FILTERS = { female: 'Women', male: 'Men', nonbinary: 'Nonbinary' };

/** A null `radiusKm` means the profile's travel radius. */
export const NO_FILTERS = {
  handicapMin: null, handicapMax: null, gender: null, level: null, radiusKm: null,
};

export const getSearchRadius = (filters, me) => Math.min(filters.radiusKm ?? Infinity, me.radiusKm);

/** The filter form, visible while mounted. `onApply` receives the new filters. */
export default function MatchFilterSheet({ filters, onApply, onClose }) {
  const me = useMe();
  const form = useSchemaForm(candidateFiltersFormSchema, {
    ...filters,
    handicapMin: formatOptionalHandicap(filters.handicapMin),
    handicapMax: formatOptionalHandicap(filters.handicapMax),
    radiusKm: getSearchRadius(filters, me),
  });
  const radiusKm = useWatch({ control: form.control, name: 'radiusKm' });
  // The API caps the search at the profile's radius, so a wider search updates the profile first.
  const exceedsProfileRadius = radiusKm > me.radiusKm;

  const applyFilters = (values) => {
    onApply({ ...values, radiusKm: values.radiusKm < me.radiusKm ? values.radiusKm : null });
    onClose();
  };
  const widenRadius = useProfileMutation(updateProfile, {
    invalidates: [CANDIDATES_KEY, EVENTS_KEY],
    onSuccess: () => form.handleSubmit(applyFilters)(),
  });
  const submitForm = form.handleSubmit((values) => (
    exceedsProfileRadius ? widenRadius.mutate({ radiusKm: values.radiusKm }) : applyFilters(values)
  ));

  return (
    <Sheet title="Filters" onClose={onClose}>
      <Field hint={`No handicap yet counts as ${NO_HANDICAP_COUNTS_AS}.`}>
        <Row gap="md" align="flex-start">
          <HandicapField grow form={form} name="handicapMin" label="Lowest handicap" placeholder="Any" />
          <HandicapField grow form={form} name="handicapMax" label="Highest handicap" placeholder="Any" />
        </Row>
      </Field>
      <ChoiceField form={form} name="gender" label="Gender" options={GENDER_FILTERS} anyTitle="Any" />
      <ChoiceField form={form} name="level" label="Level" options={LEVELS} anyTitle="Any" />
      <Field hint={exceedsProfileRadius ? 'This also widens your travel radius.' : `Your travel radius is ${me.radiusKm} km.`}>
        <RadiusField form={form} label="Distance" />
      </Field>
      <Row gap="md">
        <Button grow variant="secondary" title="Reset" onPress={() => { onApply(NO_FILTERS); onClose(); }} />
        <Button grow requiresNetwork title="Show golfers" busy={widenRadius.isPending} onPress={submitForm} />
      </Row>
    </Sheet>
  );
}
