export default {
  screens: [
    {
      name: 'EventEditor', path: 'event-editor', isEditor: true, load: () => require('../../screens/hosting/EventEditorScreen'),
    },
    { name: 'ManageEvent', path: 'events/:id/manage', load: () => require('../../screens/hosting/ManageEventScreen') },
  ],
};
