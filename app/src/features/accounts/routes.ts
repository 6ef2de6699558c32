import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens before signing in. The address typed so far goes along. */
export type AccountRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  RequestCode: { email: string };
  /** With the password from signing up, on a server that confirms addresses first. */
  EnterCode: { email: string; newPassword?: string };
  ResetPassword: { email: string };
  Server: undefined;
};

export type AccountScreenProps<Name extends keyof AccountRoutes> = NativeStackScreenProps<
  AccountRoutes,
  Name
>;
