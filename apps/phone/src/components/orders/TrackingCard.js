import { useDevice } from '../../context/DeviceContext';
import {
  Button, Card, Column, Row, Text,
} from '../../design-system';
import useCopyText from '../../hooks/useCopyText';

export default function TrackingCard({ order: { carrier, trackingNo, trackingUrl } }) {
  const { links } = useDevice();
  const copyText = useCopyText();
  const action = trackingUrl
    ? { title: 'Track', icon: 'open-outline', onPress: () => links.open(trackingUrl) }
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
