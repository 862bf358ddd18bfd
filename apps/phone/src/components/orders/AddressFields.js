import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  addressOf, addressRules, COUNTRIES, shipsToCountry,
} from '@teeward/rules/shop/addresses';
import { addressSchema } from '@teeward/rules/shop/addressSchemas';
import { Column } from '../../design-system';
import useMe from '../../hooks/useMe';
import useSchemaForm from '../../hooks/useSchemaForm';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';

// No `autoComplete` value names these on both platforms: Android reads 'address-line2' as the city.
const AUTOFILL_PROPS = Platform.select({
  android: {
    unit: { autoComplete: 'postal-address-extended' },
    city: { autoComplete: 'postal-address-locality' },
    region: { autoComplete: 'postal-address-region' },
  },
  default: {
    unit: { textContentType: 'streetAddressLine2' },
    city: { textContentType: 'addressCity' },
    region: { textContentType: 'addressState' },
  },
});

/** A form for `address`, or for a new address in one of the `shipsTo` countries (empty: any). */
export function useAddressForm({ address, shipsTo = [] }) {
  const { homeCountry } = useMe();
  const shipCountry = shipsToCountry({ shipsTo }, homeCountry) ? homeCountry : shipsTo[0];
  return useSchemaForm(addressSchema, addressOf(address ?? { shipCountry }));
}

function AddressInput({ form, nextName, ...props }) {
  const nextFieldProps = nextName && {
    enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName),
  };
  return <TextField form={form} autoCapitalize="words" autoCorrect={false} {...nextFieldProps} {...props} />;
}

/** The fields that the selected country's addresses have. */
export default function AddressFields({ form, shipsTo = [] }) {
  const { region, postcode } = addressRules(useWatch({ control: form.control, name: 'shipCountry' }));
  const countries = shipsTo.length > 0
    ? Object.fromEntries(shipsTo.map((code) => [code, COUNTRIES[code]]))
    : COUNTRIES;

  const resetCountryFields = (country) => {
    form.setValue('shipRegion', null);
    if (!addressRules(country).postcode) form.setValue('shipPostal', null);
    form.clearErrors(['shipRegion', 'shipPostal']);
  };

  return (
    <Column gap="md">
      <SelectField form={form} name="shipCountry" label="Country" options={countries} onChange={resetCountryFields} />
      <AddressInput form={form} name="shipName" label="Full name" autoComplete="name" nextName="shipLine1" />
      <AddressInput form={form} name="shipLine1" label="Street address" autoComplete="street-address" nextName="shipLine2" />
      <AddressInput form={form} name="shipLine2" label="Apartment or unit (optional)" {...AUTOFILL_PROPS.unit} nextName="shipCity" />
      <AddressInput form={form} name="shipCity" label="City" {...AUTOFILL_PROPS.city} />
      {region && (region.options
        ? <SelectField form={form} name="shipRegion" label={region.label} options={region.options} />
        : <AddressInput form={form} name="shipRegion" label={region.label} {...AUTOFILL_PROPS.region} />
      )}
      {postcode && (
        <AddressInput
          form={form}
          name="shipPostal"
          label={postcode.required ? postcode.label : `${postcode.label} (optional)`}
          autoComplete="postal-code"
          autoCapitalize="characters"
        />
      )}
    </Column>
  );
}
