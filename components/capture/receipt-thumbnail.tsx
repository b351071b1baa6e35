import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { DocumentView } from "@/db/expense-view";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

/** Shows a file icon until the document's image is on this phone. */
export function ReceiptThumbnail({
  document,
}: {
  document: DocumentView;
}): ReactElement {
  const { files } = useServices();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.thumbnail,
        { backgroundColor: colors.fill, borderColor: colors.separator },
      ]}
    >
      <Icon
        name={document.mimeType === "application/pdf" ? "file-text" : "image"}
        size={22}
        color="mutedText"
      />
      {document.thumbnailPath && (
        <Image
          testID="receipt-thumbnail"
          source={{ uri: files.getUri(document.thumbnailPath) }}
          recyclingKey={document.id}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 54,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: "hidden",
  },
});
