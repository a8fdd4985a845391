let copied = "";

export async function setStringAsync(text: string) {
  copied = text;
  return true;
}

export const getStringAsync = async () => copied;
