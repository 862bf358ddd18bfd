import { Column, Icon, makeStyles } from '../../design-system';

export default function EmptySeat({ size, icon }) {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
      {icon ? <Icon name={icon} size={size / 2} color="primary" /> : null}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  circle: {
    borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.surface,
  },
}));
