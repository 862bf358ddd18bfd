import { useQueryClient } from '@tanstack/react-query';
import { APPLICATION_ROLES } from '@teeward/rules/academy/labels';
import ApplicationForm from '../../components/academy/ApplicationForm';
import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import { Card, EmptyState, Text } from '../../design-system';
import useApiQuery from '../../hooks/useApiQuery';
import useMe from '../../hooks/useMe';
import { ACADEMY_KEY, listApplications } from '../../services/academyService';
import { formatDate } from '../../utils/dates';

export default function ApplyScreen({ navigation, route }) {
  const role = route.params.role === 'shop' ? 'shop' : 'instructor';
  const me = useMe();
  const queryClient = useQueryClient();
  const queryKey = [...ACADEMY_KEY, 'application', role];
  const query = useApiQuery(queryKey, async (api) => (
    (await listApplications(api)).find((application) => application.role === role) ?? null
  ));

  const isVerified = role === 'shop' ? me.isShop : me.isInstructor;
  const verifiedProps = role === 'shop'
    ? { title: 'Your pro shop is verified', action: { title: 'Go to the Shop', onPress: () => navigation.popTo('Home', { screen: 'Shop' }) } }
    : { title: "You're a verified instructor", action: { title: 'Open the Studio', onPress: () => navigation.popTo('Studio') } };

  const renderApplication = (application) => (application?.state === 'pending' ? (
    <Body query={query}>
      <EmptyState
        icon="hourglass-outline"
        title="We're reviewing your application"
        body={`You sent it on ${formatDate(application.createdAt)}. We'll tell you as soon as it's decided.`}
      />
      <Card gap="xs">
        {application.shopName ? <Text variant="strong">{application.shopName}</Text> : null}
        <Text>{application.details}</Text>
      </Card>
    </Body>
  ) : (
    <ApplicationForm
      role={role}
      rejectedApplication={application?.state === 'rejected' ? application : null}
      onSubmitted={(submitted) => queryClient.setQueryData(queryKey, submitted)}
    />
  ));

  return (
    <Screen title={`${APPLICATION_ROLES[role]} application`}>
      {isVerified
        ? <Body centered><EmptyState icon="checkmark-circle" {...verifiedProps} /></Body>
        : <QueryBoundary query={query}>{renderApplication}</QueryBoundary>}
    </Screen>
  );
}
