import { View } from 'react-native';
import {
  CountBadge, Icon, makeStyles, spacing, Text, Touchable,
} from '../design-system';

const useNoBadge = () => 0;

function TabButton({ tab: { name, icon, useBadge = useNoBadge }, selected, onPress }) {
  const styles = useStyles();
  const count = useBadge();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable role="tab" label={count ? `${name}, ${count} waiting` : name} aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant={selected ? 'tag' : 'caption'} color={color} numberOfLines={1} allowFontScaling={false}>{name}</Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export default function TabBar({
  tabs, state, navigation, insets,
}) {
  const styles = useStyles();
  const selectTab = (route) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          selected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  count: { position: 'absolute', top: 2, left: '56%' },
}));
