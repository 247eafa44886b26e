import { Fragment } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { LEGAL_DOCUMENTS } from './legalDocuments';

/** Shows the document that `route.params.documentId` names: "terms" or "privacy". */
export function LegalScreen({ navigation, route }) {
  const { title, icon, summary, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScrollContent>
        <Notice icon={icon} title="In short" message={summary} />
        <Card>
          {sections.map(({ heading, text }, index) => (
            <Fragment key={heading}>
              {index > 0 && <Divider />}
              <SectionHeader variant="heading" title={heading} />
              <AppText color="textSecondary">{text}</AppText>
            </Fragment>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
