import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { SceneIllustration } from '../../components/illustrations/scene_illustration';
import { PlainScreen } from '../../components/plain_screen';
import { SwipeDetector } from '../../components/swipe_detector';
import { useActionRunner } from '../../hooks/use_action_runner';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Introduction } from '../components/introduction';

const STEPS = ['family', 'reminders', 'advice'] as const;

type Step = (typeof STEPS)[number];

export function WelcomePage(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useActionRunner();
  const [step, setStep] = useState<Step>('family');
  const nextStep = STEPS[STEPS.indexOf(step) + 1];

  function advanceStep(): void {
    if (nextStep) {
      setStep(nextStep);
    } else {
      void runAction(() => services.preferences.update({ hasSeenWelcome: true }));
    }
  }

  function turnPage(pageCount: number): void {
    setStep(STEPS[STEPS.indexOf(step) + pageCount] ?? step);
  }

  return (
    <PlainScreen
      footer={
        <>
          <StepDots currentStep={step} />
          <Button label={t(`onboarding.welcome.${step}.action`)} onPress={advanceStep} />
        </>
      }
    >
      <SwipeDetector onSwipe={turnPage}>
        <View collapsable={false}>
          <Animated.View key={step} entering={FadeIn}>
            <Introduction
              illustration={<SceneIllustration scene={step} />}
              title={t(`onboarding.welcome.${step}.title`)}
              message={t(
                step === 'advice' ? 'common.disclaimer' : `onboarding.welcome.${step}.message`,
              )}
            />
          </Animated.View>
        </View>
      </SwipeDetector>
    </PlainScreen>
  );
}

function StepDots({ currentStep }: { currentStep: Step }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = { step: STEPS.indexOf(currentStep) + 1, stepCount: STEPS.length };
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.welcome.step', position)}
      style={styles.dots}
    >
      {STEPS.map((step) => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, marginBottom: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.link },
}));
