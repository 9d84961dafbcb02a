import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParamList = {
  Safety: undefined;
  /** `isFirstRun` is the model choice that follows the safety notice. */
  LaserSetup: { isFirstRun?: boolean } | undefined;
  Home: undefined;
  Editor: undefined;
  Preview: undefined;
  BurnMonitor: undefined;
  Materials: undefined;
  /** Without `presetId`, creates a preset, from `sourceId` when it is given. */
  MaterialForm: { presetId?: string; sourceId?: string } | undefined;
  MaterialTest: undefined;
  GridResult: undefined;
  /** `objectId` is the draft's text object that the names replace. Without it, edits the stored batch. */
  NameBatch: { objectId: string } | undefined;
  BatchOverview: undefined;
  SavedDesigns: undefined;
  /** `sourceUri` is a media path, for photo-to-sketch. */
  AiArt: { sourceUri?: string } | undefined;
  Paywall: undefined;
  SignIn: undefined;
  Account: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<RootStackParamList>
>;
