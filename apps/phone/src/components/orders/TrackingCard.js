import {
  Button, Card, Column, Row, Text,
} from '../../design-system';
import useCopyText from '../../hooks/useCopyText';
import useExternalApps from '../../hooks/useExternalApps';

export default function TrackingCard({ order: { carrier, trackingNo, trackingUrl } }) {
  const { openLink } = useExternalApps();
  const copyText = useCopyText();
  const action = trackingUrl
    ? { title: 'Track', icon: 'open-outline', onPress: () => openLink(trackingUrl) }
    : { title: 'Copy', icon: 'copy-outline', onPress: () => copyText('Tracking number', trackingNo) };
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="overline" color="muted">{`${carrier} tracking`}</Text>
          <Text variant="strong" selectable>{trackingNo}</Text>
        </Column>
        <Button small variant="link" {...action} />
      </Row>
    </Card>
  );
}
