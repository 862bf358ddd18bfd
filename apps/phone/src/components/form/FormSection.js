import { Column, Divider, Text } from '../../design-system';

export default function FormSection({ title, children }) {
  return (
    <>
      <Divider />
      <Column gap="md">
        <Text variant="heading" role="heading">{title}</Text>
        {children}
      </Column>
    </>
  );
}
