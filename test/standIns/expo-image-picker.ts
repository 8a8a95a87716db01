/** What the user will answer: whether the app may see photos, and which one they pick. */
export const photoLibrary = { granted: true, choice: null };

export async function requestMediaLibraryPermissionsAsync() {
    return { granted: photoLibrary.granted };
}

export async function launchImageLibraryAsync() {
    const { choice } = photoLibrary;
    const assets = choice && [{ uri: choice.uri, fileName: choice.name }];
    return { canceled: !assets, assets };
}
