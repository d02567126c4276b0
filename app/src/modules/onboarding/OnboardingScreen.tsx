import { useState, type ReactElement } from 'react';
import { useAndroidBack } from '../../components/useAndroidBack';
import { ProfileStep } from './ProfileStep';
import { Welcome } from './Welcome';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'welcome' | 'profile'>('welcome');
  useAndroidBack(step === 'profile', () => setStep('welcome'));
  return step === 'profile' ? <ProfileStep /> : <Welcome onNext={() => setStep('profile')} />;
}
