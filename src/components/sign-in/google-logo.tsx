import Svg, { G, Path } from 'react-native-svg';

/** Google's branding rules require its four-colour mark on the sign-in button. */
export function GoogleLogo() {
  return (
    <Svg width={18} height={18} viewBox="0 0 48 48" aria-hidden>
      <G fill="none" strokeWidth={9.5}>
        <Path stroke="#EA4335" d="M36.9 9.7A19.25 19.25 0 0 0 6.7 15.6" />
        <Path stroke="#FBBC05" d="M6.7 15.6a19.25 19.25 0 0 0 0 16.8" />
        <Path stroke="#34A853" d="M6.7 32.4a19.25 19.25 0 0 0 29.2 6.8" />
        <Path stroke="#4285F4" d="M35.9 39.2a19.25 19.25 0 0 0 7.3-14.5H24" />
      </G>
    </Svg>
  );
}
