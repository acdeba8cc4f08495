export type PickedFile = {
  name: string;
  /** In bytes. */
  size: number;
  uri: string;
  appendTo: (form: FormData, fieldName: string) => void;
};

/** The pickers resolve with null when the user cancels. */
export type FileService = {
  pickDocument: () => Promise<PickedFile | null>;
  pickImage: () => Promise<PickedFile | null>;
  shareDownload: (download: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
  }) => Promise<void>;
  shareText: (file: { text: string; fileName: string }) => Promise<void>;
};
