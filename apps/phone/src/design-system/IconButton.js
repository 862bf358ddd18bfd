import CountBadge from './CountBadge';
import Icon from './Icon';
import makeStyles from './makeStyles';
import { MIN_TARGET, radii } from './tokens';
import Touchable from './Touchable';

export default function IconButton({
  icon, color, count = 0, boxed = false, style, ...props
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, boxed && styles.boxed, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center',
  },
  boxed: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  count: { position: 'absolute', top: 0, right: 0 },
}));
