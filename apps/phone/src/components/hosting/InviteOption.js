import {
  Column, Icon, ListRow, Tag, Text,
} from '../../design-system';

const STATUS_TAGS = {
  going: { title: 'Going', tone: 'primary' },
  invited: { title: 'Already invited', tone: 'neutral' },
  unavailable: { title: "Can't join", tone: 'neutral' },
};

const SELECTION_ICONS = {
  checkbox: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
};

/** A ListRow that is selectable if `option.canInvite`, and otherwise shows the reason. */
export default function InviteOption({
  option, role, isSelected, onPress, ...rowProps
}) {
  if (!option.canInvite) {
    return <ListRow {...rowProps} trailing={<Tag {...STATUS_TAGS[option.inviteStatus]} />} />;
  }
  const icon = SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Column gap="xs">
      <ListRow
        {...rowProps}
        role={role}
        aria-checked={isSelected}
        chevron={false}
        trailing={<Icon name={icon} size={26} color={isSelected ? 'primary' : 'fieldLine'} />}
        onPress={onPress}
      />
      {option.inviteStatus === 'outside_limits' && (
        <Text variant="caption" color="warning">Outside the handicap limits, so can join only if they change.</Text>
      )}
    </Column>
  );
}
