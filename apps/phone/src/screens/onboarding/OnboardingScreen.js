import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MIN_AGE } from '@teeward/rules/golfers/limits';
import ToggleField from '../../components/form/ToggleField';
import LegalLinks from '../../components/legal/LegalLinks';
import OnboardingStep from '../../components/onboarding/OnboardingStep';
import GameFields from '../../components/profile/GameFields';
import IdentityFields from '../../components/profile/IdentityFields';
import {
  GAME_DEFAULTS, gameSchema, IDENTITY_DEFAULTS, identitySchema, SCHEDULE_DEFAULTS, scheduleSchema,
  toProfileInput,
} from '../../components/profile/profileFormValues';
import ScheduleFields from '../../components/profile/ScheduleFields';
import { Card } from '../../design-system';
import useProfileMutation from '../../hooks/useProfileMutation';
import useSchemaForm from '../../hooks/useSchemaForm';
import { createProfile } from '../../services/profileService';

const Steps = createNativeStackNavigator();

/** The forms are declared above the navigator, so that their values survive going back a step. */
export default function OnboardingScreen() {
  const identityForm = useSchemaForm(identitySchema, IDENTITY_DEFAULTS);
  const gameForm = useSchemaForm(gameSchema, GAME_DEFAULTS);
  const scheduleForm = useSchemaForm(scheduleSchema, SCHEDULE_DEFAULTS);
  const create = useProfileMutation(createProfile);

  const saveProfile = (schedule) => create.mutate(toProfileInput({
    ...identitySchema.parse(identityForm.getValues()),
    ...gameSchema.parse(gameForm.getValues()),
    ...schedule,
  }));

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="IdentityStep">
        {({ navigation }) => (
          <OnboardingStep
            stepNumber={1}
            title="About you"
            description="Let your partners know who to look for on the first tee."
            form={identityForm}
            onSubmit={() => navigation.navigate('GameStep')}
          >
            <IdentityFields form={identityForm} />
            <Card gap="none">
              <ToggleField form={identityForm} name="acceptedTerms" label={`I'm ${MIN_AGE} or older and accept the terms`} />
              <LegalLinks />
            </Card>
          </OnboardingStep>
        )}
      </Steps.Screen>
      <Steps.Screen name="GameStep">
        {({ navigation }) => (
          <OnboardingStep
            stepNumber={2}
            title="Your game"
            description="Every level is welcome. We use this to find golfers who suit you."
            form={gameForm}
            onSubmit={() => navigation.navigate('ScheduleStep')}
          >
            <GameFields form={gameForm} />
          </OnboardingStep>
        )}
      </Steps.Screen>
      <Steps.Screen name="ScheduleStep">
        {() => (
          <OnboardingStep
            stepNumber={3}
            title="Where and when"
            description="We'll show golfers, rounds and lessons within your reach."
            form={scheduleForm}
            onSubmit={saveProfile}
          >
            <ScheduleFields form={scheduleForm} />
          </OnboardingStep>
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
