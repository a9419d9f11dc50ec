export const PROJECT_ID = 'demo-baize';
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  websocket: 9150,
};
export const EXPO_PORT = 8081;
export const DEMO_CHAIN_ID = 'demo';
export const DEMO_PASSWORD = 'baize-demo';
