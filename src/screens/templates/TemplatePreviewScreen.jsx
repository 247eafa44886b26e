import { Screen } from '../../components/Screen';

export function TemplatePreviewScreen() {
  return <Screen title="TemplatePreview" />;
}
