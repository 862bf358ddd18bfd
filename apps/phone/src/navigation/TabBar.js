import { memo } from 'react';
import { View } from 'react-native';
import {
  CountBadge, Icon, makeStyles, spacing, Text, Touchable,
} from '../design-system';

const useNoBadge = () => 0;

function TabButton({
  tab: { name, icon, useBadge = useNoBadge }, routeKey, selected, navigation,
}) {
  const styles = useStyles();
  const count = useBadge();
  const color = selected ? 'primary' : 'muted';
  const selectTab = () => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <Touchable role="tab" label={count ? `${name}, ${count} waiting` : name} aria-selected={selected} onPress={selectTab} style={styles.tab}>
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant={selected ? 'tag' : 'caption'} color={color} numberOfLines={1} allowFontScaling={false}>{name}</Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const MemoizedTabButton = memo(TabButton);

export default function TabBar({
  tabs, state, navigation, insets,
}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <MemoizedTabButton
          key={route.key}
          tab={tabs[index]}
          routeKey={route.key}
          selected={index === state.index}
          navigation={navigation}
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
