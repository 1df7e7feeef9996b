import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** The parameters of all routes, which navigation/routes.ts collects from the features. */
export type RootParams = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

interface RouteDefinition<Name extends keyof RootParams> {
  component: ComponentType<RootScreenProps<Name>>;
  /** The pattern of the screen's `sprava://` link. */
  path?: string;
  /** Slides in from the bottom, as editors do. */
  isModal?: boolean;
}

export type RouteTable<Params> = {
  [Name in keyof Params & keyof RootParams]: RouteDefinition<Name>;
};
