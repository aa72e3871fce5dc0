<!-- Replaces react-native-share's file of this name, so that its provider serves the ZIPs and nothing else. -->
<paths>
    <files-path name="exports" path="inspections/exports/" />
</paths>
