import { Column, Text } from '../../design-system';

export default function PageHeading({ title, description }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">{title}</Text>
      <Text color="muted">{description}</Text>
    </Column>
  );
}
