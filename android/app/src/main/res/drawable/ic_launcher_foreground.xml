<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.3"
        android:scaleY="1.3"
        android:translateX="22.8"
        android:translateY="23">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="@string/brand_pin_path" />
    </group>
</vector>
