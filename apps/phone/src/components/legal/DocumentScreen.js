import { Column, Text } from '../../design-system';
import { useAboutQuery } from '../../hooks/useAbout';
import Body from '../layout/Body';
import QueryBoundary from '../layout/QueryBoundary';
import Screen from '../layout/Screen';

/**
 * A page of text. `getSections(about)` returns `{ heading, paragraphs }` objects, and the optional
 * `renderFooter(about)` returns an ActionBar. `about` is the result of `GET /auth/about`.
 */
export default function DocumentScreen({ title, getSections, renderFooter }) {
  const query = useAboutQuery();
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>
        {(about) => (
          <>
            <Body gap="xl" tabIndex={0}>
              {getSections(about).map(({ heading, paragraphs }) => (
                <Column key={heading} gap="sm">
                  <Text variant="heading" role="heading">{heading}</Text>
                  {paragraphs.map((paragraph) => <Text key={paragraph} color="muted" selectable>{paragraph}</Text>)}
                </Column>
              ))}
            </Body>
            {renderFooter?.(about)}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
