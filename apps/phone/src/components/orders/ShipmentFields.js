import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CARRIERS } from '@teeward/rules/shop/carriers';
import { suggestCarrier } from '@teeward/rules/shop/suggestCarrier';
import { useDevice } from '../../context/DeviceContext';
import { Button, ChipGroup, spacing } from '../../design-system';
import Field from '../form/Field';
import TextField from '../form/TextField';

const OTHER_CARRIER = 'Other';
const CARRIER_OPTIONS = Object.fromEntries([...CARRIERS, OTHER_CARRIER].map((key) => [key, key]));

export default function ShipmentFields({ form }) {
  const { clipboard } = useDevice();
  const carrier = useWatch({ control: form.control, name: 'carrier' });
  const [isOther, setIsOther] = useState(carrier !== '' && !CARRIERS.includes(carrier));
  // A partly typed number can match another carrier's format, so a manual choice takes priority.
  const isCarrierChosen = useRef(false);
  const { errors, isSubmitted } = form.formState;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };

  const selectCarrier = (option) => {
    setIsOther(option === OTHER_CARRIER);
    form.setValue('carrier', option === OTHER_CARRIER ? '' : option, changeOptions);
  };
  const changeTrackingNo = (trackingNo) => {
    form.setValue('trackingNo', trackingNo, changeOptions);
    const suggestedCarrier = suggestCarrier(trackingNo);
    if (suggestedCarrier && !isCarrierChosen.current) selectCarrier(suggestedCarrier);
  };
  const chooseCarrier = (option) => {
    isCarrierChosen.current = true;
    selectCarrier(option);
  };

  return (
    <>
      <TextField
        form={form}
        name="trackingNo"
        label="Tracking number"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeTrackingNo}
        trailing={(
          <Button
            small
            variant="link"
            title="Paste"
            icon="clipboard-outline"
            style={{ paddingHorizontal: spacing.md }}
            onPress={async () => changeTrackingNo((await clipboard.paste()).trim())}
          />
        )}
      />
      <Field label="Carrier" error={isOther ? null : errors.carrier?.message}>
        <ChipGroup label="Carrier" options={CARRIER_OPTIONS} value={isOther ? OTHER_CARRIER : carrier} onChange={chooseCarrier} />
      </Field>
      {isOther && <TextField form={form} name="carrier" label="Carrier name" autoCapitalize="words" />}
    </>
  );
}
