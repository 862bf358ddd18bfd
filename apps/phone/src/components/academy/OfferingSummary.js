import { OFFERING_KINDS } from '@teeward/rules/academy/labels';
import {
  Card, Column, Row, Skeleton, Tag, Text,
} from '../../design-system';
import { hasDeviceOffset } from '../../utils/dates';
import { joinWithDots } from '../../utils/text';
import { formatZoneName } from '../../utils/venueTime';
import VenueRow from '../places/VenueRow';
import InstructorRow from './InstructorRow';

/** The offering's details, then `renderSession` for each session, or `emptyText` without any. */
export default function OfferingSummary({
  offering, tags, emptyText, renderSession,
}) {
  const { sessions } = offering;
  const isInOtherZone = sessions?.some(({ startsAt }) => !hasDeviceOffset(startsAt));
  return (
    <>
      <Column gap="xs">
        <Row wrap>
          <Tag title={OFFERING_KINDS[offering.kind]} />
          {tags}
        </Row>
        <Text variant="title" role="heading">{offering.title}</Text>
      </Column>
      <Card>
        <InstructorRow instructor={offering.instructor} />
        <VenueRow activity={offering} />
      </Card>
      {offering.description ? <Text>{offering.description}</Text> : null}
      <Text variant="overline" color="muted" role="heading">
        {joinWithDots('Times', isInOtherZone && formatZoneName(offering))}
      </Text>
      {sessions ? <Column gap="sm">{sessions.map(renderSession)}</Column> : <Skeleton rows={2} height={76} />}
      {sessions?.length === 0 && <Text color="muted">{emptyText}</Text>}
    </>
  );
}
