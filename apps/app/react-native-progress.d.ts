// The circle without the animation wrapper, whose `collapsable` prop is an error in a browser.
declare module 'react-native-progress/Circle' {
  export { Circle as ProgressCircle } from 'react-native-progress';
}
