import { useState } from "react";
import { View } from "react-native";

import { GalleryLinkSheet } from "./GalleryLinkSheet";
import { LinkActions } from "./LinkActions";
import { RevokeLinkSheet } from "./RevokeLinkSheet";
import { useShareLinks } from "../../hooks/reports/useShareLinks";
import { formatLinkDetails, formatLinkTitle } from "../../utils/reports/shareLinks";
import { Button } from "../ui/Button";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { Sheet } from "../ui/Sheet";

/** The Project Settings section that lists every live link. It needs the manageSharing permission. */
export function ShareLinksSection({ project }) {
  const query = useShareLinks(project.id);
  // "create", "link", "revoke" or null.
  const [openSheet, setOpenSheet] = useState(null);
  const [selectedLink, setSelectedLink] = useState(null);
  const getSheetProps = (name) => ({ isOpen: openSheet === name, onClose: () => setOpenSheet(null) });

  function handleLinkPress(link) {
    setSelectedLink(link);
    setOpenSheet("link");
  }

  return (
    <View className="gap-2">
      <RowGroup title="Shared links">
        <SettingsRow
          icon="link-outline"
          label="Share a gallery link"
          description="A web page that needs no account"
          onPress={() => setOpenSheet("create")}
        />
        {query.data?.map((link) => (
          <SettingsRow
            key={link.id}
            icon={link.kind === "report" ? "document-text-outline" : "images-outline"}
            label={formatLinkTitle(link)}
            description={formatLinkDetails(link)}
            onPress={() => handleLinkPress(link)}
          />
        ))}
      </RowGroup>
      {!query.data && <InlineQueryFallback query={query} subject="the links" />}
      <GalleryLinkSheet project={project} {...getSheetProps("create")} />
      {selectedLink && (
        <>
          <Sheet title={formatLinkTitle(selectedLink)} {...getSheetProps("link")}>
            <LinkActions project={project} link={selectedLink}>
              <Button label="Revoke" icon="unlink-outline" variant="secondary" onPress={() => setOpenSheet("revoke")} />
            </LinkActions>
          </Sheet>
          <RevokeLinkSheet projectId={project.id} link={selectedLink} {...getSheetProps("revoke")} />
        </>
      )}
    </View>
  );
}
