import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './providers/ServicesProvider';

const routes = require.context('./app');

export function registerApp(services) {
  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
