import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { updateSettings } from '@/data/actions/update-settings';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { validateInput } from '@/shared/format/validate-input';
import {
  DEFAULT_TIER_TARGETS,
  TARGET_KEY_BY_TIER,
  tierTargetsSchema,
  type TierTargets,
} from '@/shared/formulation/records/settings';
import { TIERS, type Tier } from '@/shared/formulation/vocabulary';
import { TextButton } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { FieldError } from '@/shared/ui/field-frame';
import { Section } from '@/shared/ui/section';
import { TierBandRow } from './tier-band-row';

interface Draft {
  /** Set while the typed targets are invalid as a whole. */
  targets: TierTargets | undefined;
  targetsAtFocus: TierTargets;
  mergeKey: string;
}

export function TierTargetsSection(): ReactElement {
  const runAction = useRunAction();
  const savedTargets = useWorkspaceField('settings').targets;
  // Moving a band often passes through an invalid set, which stays on screen until it is completed.
  const [draft, setDraft] = useState<Draft>();
  const targets = draft?.targets ?? savedTargets;
  const validation = validateInput(tierTargetsSchema, targets);
  const isDefault = JSON.stringify(targets) === JSON.stringify(DEFAULT_TIER_TARGETS);

  function changeBand(tier: Tier, band: [number, number], mergeKey: string): void {
    const changedTargets = { ...targets, [TARGET_KEY_BY_TIER[tier]]: band };
    const targetsAtFocus = draft?.mergeKey === mergeKey ? draft.targetsAtFocus : savedTargets;
    // An invalid set stores the targets held at focus, not those of a valid prefix ("4" of "45").
    const isValid = validateInput(tierTargetsSchema, changedTargets).isValid;
    const { isSaved } = runAction(updateSettings, {
      targets: isValid ? changedTargets : targetsAtFocus,
    });
    if (isSaved)
      setDraft({ targets: isValid ? undefined : changedTargets, targetsAtFocus, mergeKey });
  }

  function resetTargets(): void {
    setDraft(undefined);
    runAction(updateSettings, { targets: DEFAULT_TIER_TARGETS });
  }

  return (
    <Section title="Tier targets, %">
      <ListCard>
        {TIERS.map((tier) => (
          <TierBandRow
            key={tier}
            tier={tier}
            band={targets[TARGET_KEY_BY_TIER[tier]]}
            onChange={(band, mergeKey) => changeBand(tier, band, mergeKey)}
          />
        ))}
        {!isDefault && (
          <TextButton label="Reset to the defaults" icon={RotateCcw} onPress={resetTargets} />
        )}
      </ListCard>
      {!validation.isValid && (
        <FieldError message={`${validation.message}, so these targets are not saved yet.`} />
      )}
    </Section>
  );
}
