import type { NavigatorScreenParams } from '@react-navigation/native';

export type WorkspaceRoutes = {
  Editor: undefined;
  Explorer: undefined;
  History: undefined;
  Favorites: undefined;
  Info: undefined;
};

export type RootRoutes = {
  Home: undefined;
  ConnectionForm: { connectionId?: string } | undefined;
  LocalServer: undefined;
  Workspace: NavigatorScreenParams<WorkspaceRoutes> | undefined;
  Backup: undefined;
  Restore: undefined;
  Settings: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
