import { useTheme } from '../../context/ThemeContext';
import {
  Card, Column, Icon, Row, Tag, Text,
} from '../../design-system';
import { formatDay, parseWallClock } from '../../utils/dates';
import { formatHours } from '../../utils/venueTime';

/** With a boolean `isSelected` the card is a radio button; without it, a navigation button. */
export default function SessionCard({
  session, tag, isSelected, ...props
}) {
  const { colors } = useTheme();
  const isRadio = isSelected !== undefined;
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';
  return (
    <Card role={isRadio ? 'radio' : 'button'} aria-checked={isSelected} style={isSelected && { borderColor: colors.primary }} {...props}>
      <Row gap="md">
        <Row grow wrap gap="xs" justify="space-between">
          <Column>
            <Text variant="strong">{formatDay(parseWallClock(session.startsAt))}</Text>
            <Text variant="small" color="muted">{formatHours(session)}</Text>
          </Column>
          <Tag {...tag} />
        </Row>
        <Icon name={isRadio ? radioIcon : 'chevron-forward'} color={isSelected ? 'primary' : 'muted'} />
      </Row>
    </Card>
  );
}
