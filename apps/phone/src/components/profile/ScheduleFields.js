import { useController } from 'react-hook-form';
import Field from '../form/Field';
import RadiusField from '../form/RadiusField';
import AvailabilityGrid from '../golfers/AvailabilityGrid';
import CityField from '../places/CityField';

export default function ScheduleFields({ form }) {
  const { field: availability } = useController({ control: form.control, name: 'availability' });
  return (
    <>
      <CityField form={form} name="home" label="Home area" hint="Other golfers see only a rough distance." />
      <RadiusField form={form} label="Travel radius" />
      <Field label="When you play" hint="Golfers who are free at the same times rank higher in Match.">
        <AvailabilityGrid label="When you play" value={availability.value} onChange={availability.onChange} />
      </Field>
    </>
  );
}
