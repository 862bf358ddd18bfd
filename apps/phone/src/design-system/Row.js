import Column from './Column';

export default function Row({
  gap = 'sm', align = 'center', wrap = false, style, ...props
}) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}
