import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Reading } from '@tidelock/shared';

export type StackParams = {
  Title: undefined;
  Reader: undefined;
  ChapterEnd: undefined;
  /** `reading` is in a chapter that is not open yet. */
  Unlock: { reading: Reading };
  Ending: { endingId: string };
  Saves: { mode: 'save' | 'load'; isInStory: boolean };
  RouteMap: undefined;
  Journal: { secretId: string } | undefined;
  Gallery: undefined;
  PictureViewer: { pictureId: string };
  Licences: undefined;
  Settings: undefined;
  Shop: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type its hooks.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** Leaves only the Title and `name` on the stack, keeping either mounted if it already is. */
export const showAboveTitle = (name: 'Reader' | 'ChapterEnd') => (state: NavigationState) => {
  const routes = ['Title', name].map((routeName) => ({
    name: routeName,
    key: state.routes.find((route) => route.name === routeName)?.key,
  }));
  return CommonActions.reset({ index: 1, routes });
};
