import { useState } from "react";

import { DisplayNameField } from "./DisplayNameField";
import { useUpdateProfile } from "../../hooks/account/useProfile";
import { profileSchema } from "../../utils/auth/authSchemas";
import { FormSheet } from "../ui/FormSheet";
import { SettingsRow } from "../ui/SettingsRow";

export function DisplayNameRow({ user: { displayName } }) {
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow icon="person-outline" label="Name" description={displayName} onPress={() => setIsOpen(true)} />
      <FormSheet
        isOpen={isOpen}
        title="Change your name"
        subject="this name"
        initialValues={{ displayName }}
        validationSchema={profileSchema}
        submitLabel="Save"
        onSubmit={updateProfile.mutateAsync}
        onClose={() => setIsOpen(false)}
      >
        <DisplayNameField hint="Your team sees it beside your photos." shouldSubmitOnReturn />
      </FormSheet>
    </>
  );
}
