import { GENDER_LIMITS } from '@teeward/rules/events/labels';
import { discoverQuery } from '@teeward/rules/events/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button, ChipGroup, Row, Sheet, Toggle,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import useSchemaForm from '../../hooks/useSchemaForm';
import DateTimeField from '../form/DateTimeField';
import { DATE_PRESETS, getPresetRanges } from './datePresets';

export const DEFAULT_FILTERS = {
  from: null, to: null, free: false, canJoin: false, sameGenderOnly: false,
};

export const countActiveFilters = (filters) => (
  [filters.from || filters.to, filters.free, filters.canJoin, filters.sameGenderOnly]
    .filter(Boolean).length
);

export default function EventFilterSheet({ filters, onChange, onClose }) {
  const [free, setFree] = useState(filters.free);
  const [canJoin, setCanJoin] = useState(filters.canJoin);
  const [sameGenderOnly, setSameGenderOnly] = useState(filters.sameGenderOnly);
  const sameGenderLabel = GENDER_LIMITS[useMe().gender];
  const dateForm = useSchemaForm(discoverQuery, { from: filters.from, to: filters.to });
  const { from, to } = useWatch({ control: dateForm.control });

  const ranges = getPresetRanges();
  const selectedPreset = Object.keys(ranges)
    .find((preset) => ranges[preset].from === from && ranges[preset].to === to);

  const applyFilters = (nextFilters) => {
    onChange(nextFilters);
    onClose();
  };
  const submitForm = dateForm.handleSubmit(() => applyFilters({
    from, to, free, canJoin, sameGenderOnly,
  }));

  return (
    <Sheet title="Filters" onClose={onClose}>
      <ChipGroup label="When" options={DATE_PRESETS} value={selectedPreset} onChange={(preset) => dateForm.reset(ranges[preset])} />
      <Row gap="md" align="flex-start">
        <DateTimeField grow form={dateForm} name="from" label="First day" mode="date" min={ranges.today.from} />
        <DateTimeField grow form={dateForm} name="to" label="Last day" mode="date" min={from ?? ranges.today.from} />
      </Row>
      <Toggle label="I can join" hint="A seat is free and I'm within the limits" value={canJoin} onChange={setCanJoin} />
      {sameGenderLabel ? (
        <Toggle label={sameGenderLabel} value={sameGenderOnly} onChange={setSameGenderOnly} />
      ) : null}
      <Toggle label="Free events only" value={free} onChange={setFree} />
      <Row gap="md">
        <Button grow variant="secondary" title="Reset" onPress={() => applyFilters(DEFAULT_FILTERS)} />
        <Button grow title="Show events" onPress={submitForm} />
      </Row>
    </Sheet>
  );
}
