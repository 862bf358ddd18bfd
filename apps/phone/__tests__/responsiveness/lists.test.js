import { FlashList } from '@shopify/flash-list';
import {
  act, fireEvent, fireEventAsync, screen, waitFor,
} from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import MessageRow from '../../src/components/messages/MessageRow';
import { createMessage } from '../support/chatFixtures';
import { buildListing } from '../support/listingFixtures';
import createPopulatedApp from '../support/populatedApp';

const getListProps = () => screen.UNSAFE_getByType(FlashList.type).props;

const renderShopWithTwoPages = async () => {
  const app = createPopulatedApp();
  app.endpoints.setResponse('GET /listings', ({ query }) => (
    query.cursor
      ? createPage('listings', [buildListing({ id: 'listing-2', title: 'Blade putter' })])
      : { listings: [buildListing()], pagination: { nextCursor: 'second', hasMore: true } }
  ));
  await app.render('shop');
  await screen.findByText('Blade putter');
  return app;
};

describe('a search field', () => {
  it.each([
    ['events', 'Search events', 'Need a fourth'],
    ['shop', 'Search clubs, apparel, brands', 'Tour driver'],
  ])('should not re-render the list in %s on a keystroke', async (path, label, rowText) => {
    await createPopulatedApp().render(path);
    await screen.findByText(rowText);
    const listProps = getListProps();

    fireEvent.changeText(screen.getByLabelText(label), 'd');

    expect(getListProps() === listProps).toBe(true);
  });

  it('should be emptied by Clear filters', async () => {
    const app = createPopulatedApp();
    app.endpoints.setResponse('GET /events', createPage('events'));
    await app.render('events');
    fireEvent.changeText(await screen.findByLabelText('Search events'), 'dunes');

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(screen.getByLabelText('Search events')).toHaveDisplayValue('');
  });
});

describe('a list with several pages', () => {
  it('should end a pull to refresh without waiting for the later pages', async () => {
    const app = await renderShopWithTwoPages();
    const releaseRequests = app.delayRequests();
    await act(async () => getListProps().refreshControl.props.onRefresh());
    expect(getListProps().refreshControl.props.refreshing).toBe(true);

    releaseRequests();

    await waitFor(() => expect(getListProps().refreshControl.props.refreshing).toBe(false));
  });
});

describe('a chat', () => {
  const getRowMessage = (seq) => screen.UNSAFE_getAllByType(MessageRow.type)
    .map(({ props }) => props.message)
    .find((message) => message.seq === seq);

  it('should pass earlier messages unchanged to their rows when one arrives', async () => {
    const app = createPopulatedApp();
    app.endpoints.setResponse('GET /conversations/chat-1/messages', createPage('messages', [createMessage(2), createMessage(1)]));
    await app.render('conversations/chat-1');
    await screen.findByText('Text 2');
    const earlierMessage = getRowMessage(2);

    await act(async () => app.socket.emitFromServer('message:new', { message: createMessage(3) }));

    await screen.findByText('Text 3');
    expect(getRowMessage(2)).toBe(earlierMessage);
  });
});
