import type { Property, PropertyFields } from '@giebel/core';
import { useEffect, useState } from 'react';
import { useUserSession } from '../../../shared/context';
import {
  pickEditedFields,
  useDiscardGuard,
  useZodForm,
} from '../../../shared/forms';
import { useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import {
  createProperty,
  PropertyLimitError,
  updateProperty,
} from '../application/propertyUseCases';
import {
  convertToFormInput,
  propertyFormSchema,
  type PropertyFormValues,
} from '../domain/propertyFormSchema';

export interface PropertyFormOptions {
  /** The property to edit. Without it, the form creates one. */
  property?: Property;
  /**
   * Prefills a new property. Fields without an input, such as imageUrl, are saved as they are.
   * A new object refills the inputs that the user has not edited.
   */
  initialFields?: Partial<PropertyFields>;
}

export function usePropertyFormViewModel({
  property,
  initialFields,
}: PropertyFormOptions) {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const formatters = useFormatters();
  const openPaywall = usePaywall();
  const { runAction } = useAction();
  // A sync may change property while the form is open.
  const [propertyAtOpen] = useState(property);
  const form = useZodForm(
    propertyFormSchema,
    convertToFormInput(propertyAtOpen ?? initialFields ?? {}, formatters),
  );
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  useEffect(() => {
    if (initialFields) {
      form.reset(convertToFormInput(initialFields, formatters), {
        keepDirtyValues: true,
      });
    }
  }, [form, formatters, initialFields]);

  async function saveNewProperty(values: PropertyFormValues) {
    try {
      const propertyId = await createProperty(session, {
        ...initialFields,
        ...values,
      });
      releaseGuard();
      navigation.replace('PropertyDetail', { propertyId });
    } catch (error) {
      if (!(error instanceof PropertyLimitError)) {
        throw error;
      }
      openPaywall('properties', submitForm);
    }
  }

  async function saveProperty(values: PropertyFormValues) {
    // If another device has deleted the property, the input is saved as a new one.
    if (!property || !propertyAtOpen) {
      return saveNewProperty(values);
    }
    await updateProperty(
      session,
      propertyAtOpen,
      pickEditedFields(form, values),
    );
    releaseGuard();
    navigation.goBack();
  }

  function submitForm() {
    runAction(form.handleSubmit(saveProperty));
  }

  return { form, submitForm };
}
