import Clipboard from '@react-native-clipboard/clipboard';

export default {
  copy: async (text) => Clipboard.setString(text),
  paste: () => Clipboard.getString(),
};
