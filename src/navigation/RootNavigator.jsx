import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../hooks/useStores';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PatternSessionsScreen } from '../screens/patterns/PatternSessionsScreen';
import { RebuildScreen } from '../screens/rebuild/RebuildScreen';
import { RigEditorScreen } from '../screens/rigEditor/RigEditorScreen';
import { PhotoViewerScreen } from '../screens/rigs/PhotoViewerScreen';
import { RigDetailScreen } from '../screens/rigs/RigDetailScreen';
import { SessionDetailScreen } from '../screens/sessions/SessionDetailScreen';
import { SessionLogScreen } from '../screens/sessions/SessionLogScreen';
import { DeleteAllDataScreen } from '../screens/settings/DeleteAllDataScreen';
import { HelpScreen } from '../screens/settings/HelpScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { RulesNoticeScreen } from '../screens/settings/RulesNoticeScreen';
import { SyncCodeScreen } from '../screens/sync/SyncCodeScreen';
import { SyncEmailScreen } from '../screens/sync/SyncEmailScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TemplatePreviewScreen } from '../screens/templates/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { LegalScreen } from '../screens/upgrade/LegalScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  RigDetail: RigDetailScreen,
  PhotoViewer: PhotoViewerScreen,
  RigEditor: RigEditorScreen,
  Templates: TemplatesScreen,
  TemplatePreview: TemplatePreviewScreen,
  Rebuild: RebuildScreen,
  Compare: CompareScreen,
  SessionLog: SessionLogScreen,
  SessionDetail: SessionDetailScreen,
  PatternSessions: PatternSessionsScreen,
  Upgrade: UpgradeScreen,
  Legal: LegalScreen,
  Export: ExportScreen,
  Backup: BackupScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  Help: HelpScreen,
  DeleteAllData: DeleteAllDataScreen,
  Sync: SyncScreen,
  SyncEmail: SyncEmailScreen,
  SyncCode: SyncCodeScreen,
};

const SCREEN_OPTIONS = {
  // From iOS 26 on, a swipe to the right anywhere goes back by default. Here it must page or pan the photo.
  PhotoViewer: { fullScreenGestureEnabled: false },
};

/** Shows the rules notice on the first launch, and afterwards the tabs with every other screen stacked above them. */
export function RootNavigator() {
  const hasSeenRulesNotice = useAppStore('settings', (settings) => settings.hasSeenRulesNotice);
  const screens = hasSeenRulesNotice ? SCREENS : { RulesNotice: RulesNoticeScreen };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} options={SCREEN_OPTIONS[name]} />
      ))}
    </Stack.Navigator>
  );
}
