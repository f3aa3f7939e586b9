import { Card, Column, ErrorLine, SectionHeading, Text } from '@/components/ui';
import { extractCode, fetchMail } from './dev-api';
import { usePolledData } from './usePolledData';

export function LatestMail() {
  const { data, errorMessage } = usePolledData(fetchMail);
  const mail = data?.[0];
  const code = mail && extractCode(mail);
  return (
    <Card role="region" aria-label="Latest mail">
      <Column gap={4}>
        <SectionHeading title="Latest mail" />
        <Text type="secondary" color="quiet">
          {mail ? `To ${mail.to}` : 'Nothing yet. Sign-in codes appear here.'}
        </Text>
        {code && (
          <Text type="figure" color="azureText">
            {code}
          </Text>
        )}
        {mail && <Text type="label">{mail.subject}</Text>}
        {mail && !code && <Text type="secondary">{mail.text}</Text>}
        <ErrorLine>{errorMessage}</ErrorLine>
      </Column>
    </Card>
  );
}
