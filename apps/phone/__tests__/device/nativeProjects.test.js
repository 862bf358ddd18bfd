import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { name as moduleName } from '../../app.json';

const resolvePath = (...segments) => path.resolve(__dirname, '../..', ...segments);
const readSource = (...segments) => readFileSync(resolvePath(...segments), 'utf8');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

// No test compiles the native projects, so these check their references to the rest of the tree.
if (Platform.OS === 'android') {
  describe('the Android project', () => {
    it('should locate the hoisted Gradle plugin', () => {
      const pluginPaths = findCaptures(readSource('android/settings.gradle'), /includeBuild\("(.+?)"\)/g);
      expect(pluginPaths.filter((pluginPath) => existsSync(resolvePath('android', pluginPath)))).toHaveLength(2);
    });

    it('should reference only workspace paths that exist', () => {
      const buildScript = readSource('android/app/build.gradle').replace('%OS-BIN%', 'linux64-bin');
      const [root] = findCaptures(buildScript, /workspaceRoot = file\("(.+)"\)/g);
      const paths = findCaptures(buildScript, /"\$workspaceRoot\/(.+?)"/g);

      expect(paths).toContain('node_modules/react-native');
      expect(paths.filter((file) => !existsSync(resolvePath('android/app', root, file)))).toEqual([]);
    });

    it('should contain the icon that notifications use', () => {
      const [iconName] = findCaptures(readSource('src/device/notifications.js'), /smallIcon: '(\w+)'/g);
      expect(existsSync(resolvePath(`android/app/src/main/res/drawable-xxhdpi/${iconName}.png`))).toBe(true);
    });

    it('should start the registered component', () => {
      expect(readSource('android/app/src/main/java/com/teeward/app/MainActivity.kt')).toContain(`getMainComponentName(): String = "${moduleName}"`);
    });
  });
}

if (Platform.OS === 'ios') {
  describe('the iOS project', () => {
    it('should register the font that the icon package ships', () => {
      const [fontFile] = findCaptures(readSource('ios/Teeward/Info.plist'), /UIAppFonts<\/key>\s*<array>\s*<string>(.+?)</g);
      expect(existsSync(resolvePath('../../node_modules/@react-native-vector-icons/ionicons/fonts', fontFile))).toBe(true);
    });

    it('should give a usage description for each permission handler', () => {
      const [handlers] = findCaptures(readSource('ios/Podfile'), /setup_permissions\(%w\[(.+)\]\)/g);
      const described = findCaptures(readSource('ios/Teeward/Info.plist'), /NS(\w+)UsageDescription<\/key>\s*<string>\w/g);
      expect(described).toEqual(expect.arrayContaining(handlers.split(' ')));
    });

    it('should start the registered component', () => {
      expect(readSource('ios/Teeward/SceneDelegate.swift')).toContain(`withModuleName: "${moduleName}"`);
    });
  });
}
