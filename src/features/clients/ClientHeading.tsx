import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { AllergyBadge } from './AllergyBadge';
import { ClientAvatar } from './ClientAvatar';
import type { ClientSummary } from './clientSummary';

/** Says who a form is about, when the form cannot change that. */
export function ClientHeading({ client, subtitle }: { client: ClientSummary; subtitle?: string }) {
  return (
    <Card variant="list">
      <ListRow
        title={client.name}
        subtitle={subtitle}
        leading={<ClientAvatar client={client} />}
        trailing={<AllergyBadge client={client} />}
        hasDivider={false}
      />
    </Card>
  );
}
