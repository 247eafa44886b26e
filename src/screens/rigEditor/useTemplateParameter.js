import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { createTemplateValues, getRigTemplate } from '../../domain/templates/rigTemplates';
import { setFieldValue } from './setFieldValue';

/** Fills the form from the route parameter `templateId` whenever that is set, then clears the parameter. */
export function useTemplateParameter(form) {
  const navigation = useNavigation();
  const templateId = useRoute().params?.templateId;
  const { adapters, notebook } = useServices();

  useEffect(() => {
    if (!templateId) return;
    const options = { isPremium: notebook.isPremium(), createUuid: adapters.crypto.createUuid };
    const values = createTemplateValues(getRigTemplate(templateId), form.getValues(), options);
    Object.entries(values).forEach(([name, value]) => setFieldValue(form, name, value));
    navigation.setParams({ templateId: undefined });
  }, [templateId, form, navigation, adapters, notebook]);
}
