import { useState, type ReactElement } from 'react';
import { ProfileStep } from './ProfileStep';
import { Welcome } from './Welcome';

export function OnboardingScreen(): ReactElement {
  const [welcomed, setWelcomed] = useState(false);
  return welcomed ? <ProfileStep /> : <Welcome onNext={() => setWelcomed(true)} />;
}
