import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';
import { BillingControls } from './BillingControls';
import type { DevServices } from './createDevServices';
import { scenarios } from './scenarios';
import type { Scenario } from './scenarios/Scenario';

type DevMenuProps = { services: DevServices; onOpenScenario: (scenario: Scenario) => void };

/** A tab on the right edge that opens the scenarios and the stand-ins' switches. */
export function DevMenu({ services, onOpenScenario }: DevMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        aria-label="Dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" size={11} color="textSecondary" />
      </Touchable>
    );
  }
  return (
    <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
      <BillingControls billing={services.billing} />
      <Section title="Scenarios (replace the stored data)">
        <RowGroup>
          {scenarios.map((scenario) => (
            <ActionRow key={scenario.name} title={scenario.name} onPress={() => onOpenScenario(scenario)} />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: '70%',
    right: 0,
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
