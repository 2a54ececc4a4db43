import { QueryClientProvider } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { PendingSignInProvider } from '../screens/auth/PendingSignInContext';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { signedOutLinking } from './linking';
import { NavigationRoot, RootStack } from './NavigationRoot';

export function SignedOutRoot() {
  const { queryClient } = useSession();
  return (
    <QueryClientProvider client={queryClient}>
      <PendingSignInProvider>
        <NavigationRoot linking={signedOutLinking}>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Screen name="Welcome" component={WelcomeScreen} />
            <RootStack.Screen name="SignUp" component={SignUpScreen} />
            <RootStack.Screen name="SignIn" component={SignInScreen} />
            <RootStack.Screen
              name="ResetPassword"
              component={ResetPasswordScreen}
            />
            <RootStack.Screen name="Code" component={CodeScreen} />
            <RootStack.Screen name="Article" component={ArticleScreen} />
          </RootStack.Navigator>
        </NavigationRoot>
      </PendingSignInProvider>
    </QueryClientProvider>
  );
}
