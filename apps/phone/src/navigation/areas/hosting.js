import EventEditorScreen from '../../screens/hosting/EventEditorScreen';
import ManageEventScreen from '../../screens/hosting/ManageEventScreen';

export default {
  screens: [
    {
      name: 'EventEditor', component: EventEditorScreen, path: 'event-editor', isEditor: true,
    },
    { name: 'ManageEvent', component: ManageEventScreen, path: 'events/:id/manage' },
  ],
};
