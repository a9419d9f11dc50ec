import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountSizes } from '../../lib/design/accounts';
import { radius } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const STEP_NAMES = ['store', 'tables', 'goods', 'staff'];
const MARKER_STYLE = {
  width: accountSizes.stepMarker,
  height: accountSizes.stepMarker,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
};

function StepMarker({ number, isDone, isNext }) {
  const { accent, tones } = useColors();
  const tone = isNext ? 'accent' : 'neutral';
  return (
    <View style={[MARKER_STYLE, { backgroundColor: isDone ? accent : tones[tone].fill }]}>
      {isDone ? (
        <Icon name="check" size="small" color="onAccent" />
      ) : (
        <Text variant="meta" color={tone} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

/** The four first-run steps. `progress` says which are done, and `actions` holds the press handlers, both by name. */
export function SetupSteps({ progress, actions = {} }) {
  const { t } = useTranslation();
  const nextStepName = STEP_NAMES.find((stepName) => !progress[stepName]);
  return (
    <RowGroup>
      {STEP_NAMES.map((stepName, index) => {
        const isDone = Boolean(progress[stepName]);
        return (
          <ListRow
            key={stepName}
            leading={<StepMarker number={index + 1} isDone={isDone} isNext={stepName === nextStepName} />}
            title={t(`setup.steps.${stepName}.title`)}
            subtitle={isDone ? t('common.done') : t(`setup.steps.${stepName}.hint`)}
            onPress={isDone ? undefined : actions[stepName]}
          />
        );
      })}
    </RowGroup>
  );
}
