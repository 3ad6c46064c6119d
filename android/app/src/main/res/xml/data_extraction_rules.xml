<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's data. Its key stays in the previous phone's keystore. -->
        <exclude domain="file" path="datastore/" />
    </device-transfer>
</data-extraction-rules>
